import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../src/components/AppText';
import { PushedScreen } from '../src/components/PushedScreen';
import { EXPORT_SETTINGS, ExportSettings } from '../src/components/request/ExportSettings';
import { StepCard } from '../src/components/request/StepCard';
import { RequestExportButton } from '../src/components/RequestExportButton';
import { useTexts } from '../src/hooks/useTexts';
import { shared } from '../src/theme/shared';

export default function InstructionsScreen(): ReactNode {
  const { t } = useTexts();

  return (
    <PushedScreen title={t('instructions.title')} footer={<RequestExportButton />}>
      <StepCard step="request" />
      <AppText>{t('request.way')}</AppText>
      <ExportSettings />
      <View style={shared.stack}>
        {EXPORT_SETTINGS.map((setting) => (
          <AppText key={setting} kind="note">
            {t(`steps.${setting}.note`)}
          </AppText>
        ))}
      </View>

      <StepCard step="download" />
      <AppText>{t('instructions.download')}</AppText>

      <StepCard step="open" />
      <AppText>{t('instructions.open')}</AppText>
    </PushedScreen>
  );
}
