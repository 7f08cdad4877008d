import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../src/components/Button';
import { FactRow } from '../../src/components/FactRow';
import { ExportDateField } from '../../src/components/import/ExportDateField';
import { ExportSummary } from '../../src/components/import/ExportSummary';
import { ExportWarnings } from '../../src/components/import/ExportWarnings';
import { MenuRow } from '../../src/components/MenuRow';
import { PushedScreen } from '../../src/components/PushedScreen';
import { ProgressPanel } from '../../src/components/ProgressPanel';
import { useAction } from '../../src/hooks/useAction';
import { useData } from '../../src/hooks/useData';
import { useJob } from '../../src/hooks/useJob';
import { usePrompts } from '../../src/hooks/usePrompts';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import { goBack, goHome } from '../../src/navigation/routes';
import { correctSnapshot, deleteSnapshot, type Choices } from '../../src/importing/save';
import { readSnapshots } from '../../src/storage/record/snapshots';
import type { Pace } from '../../src/utils/pace';
import { nowInSeconds } from '../../src/utils/time';

export default function SnapshotScreen(): ReactNode {
  const { t, format } = useTexts();
  const id = Number(useLocalSearchParams<{ id: string }>().id);
  const snapshots = useQuery(readSnapshots) ?? [];
  const snapshot = snapshots.find((each) => each.id === id);
  const [edits, setEdits] = useState<Partial<Choices>>({});
  const { shown } = useData();
  const { confirm } = usePrompts();
  const run = useAction();
  const job = useJob();

  if (!snapshot || job.progress !== null) {
    return (
      <PushedScreen title={t('history.entry')}>
        {job.progress !== null && (
          <ProgressPanel title={t('history.working')} progress={job.progress} onCancel={job.cancel} />
        )}
      </PushedScreen>
    );
  }

  const choices = { exportedAt: snapshot.exportedAt, allTime: snapshot.allTime, ...edits };
  const edited = choices.exportedAt !== snapshot.exportedAt || choices.allTime !== snapshot.allTime;

  function afterAsking(
    action: 'save' | 'delete',
    work: (pace: Pace) => Promise<void>,
    leave: () => void,
  ): Promise<void> {
    return run(async () => {
      const option = { label: t(`common.${action}`), danger: action === 'delete' };

      if (!(await confirm(t(`history.${action}Question`), t(`history.${action}Body`), option))) {
        return;
      }

      await job.start((pace) => work(pace).then(leave));
    });
  }

  const save = (): Promise<void> =>
    afterAsking('save', (pace) => correctSnapshot(shown, id, choices, nowInSeconds(), pace), goBack);
  const remove = (): Promise<void> =>
    afterAsking(
      'delete',
      (pace) => deleteSnapshot(shown, id, pace),
      snapshots.length === 1 ? goHome : goBack,
    );

  return (
    <PushedScreen
      title={t('history.entry')}
      footer={edited && <Button label={t('common.save')} onPress={save} />}
    >
      <ExportWarnings
        judged={snapshot}
        allTime={choices.allTime}
        onAllTime={(allTime) => setEdits({ ...edits, allTime })}
      />
      <View>
        <ExportSummary facts={snapshot} />
        <FactRow label={t('history.imported')}>{format.date(snapshot.importedAt)}</FactRow>
        <ExportDateField
          facts={snapshot}
          value={choices.exportedAt}
          onChange={(exportedAt) => setEdits({ ...edits, exportedAt })}
        />
        <MenuRow danger icon="trash-outline" label={t('history.delete')} onPress={remove} />
      </View>
    </PushedScreen>
  );
}
