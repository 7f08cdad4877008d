import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../src/components/Button';
import { FactRow } from '../../src/components/FactRow';
import { ExportDateField } from '../../src/components/import/ExportDateField';
import { ExportSummary } from '../../src/components/import/ExportSummary';
import { ExportWarnings } from '../../src/components/import/ExportWarnings';
import { MenuRow } from '../../src/components/MenuRow';
import { ProgressPanel } from '../../src/components/ProgressPanel';
import { PushedScreen } from '../../src/components/PushedScreen';
import { useAction } from '../../src/hooks/useAction';
import { useData } from '../../src/hooks/useData';
import { useJob } from '../../src/hooks/useJob';
import type { Edits } from '../../src/hooks/usePickReview';
import { usePrompts } from '../../src/hooks/usePrompts';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import { correctSnapshot, reviewCorrection } from '../../src/importing/correct';
import { deleteSnapshot } from '../../src/importing/delete';
import { goBack, goHome } from '../../src/navigation/routes';
import { readSnapshots } from '../../src/storage/record/snapshots';
import type { Pace } from '../../src/utils/pace';
import { nowInSeconds } from '../../src/utils/time';

export default function SnapshotScreen(): ReactNode {
  const { t, format } = useTexts();
  const { shown } = useData();
  const { confirm } = usePrompts();
  const run = useAction();
  const job = useJob();
  const [now] = useState(nowInSeconds);
  const [edits, setEdits] = useState<Edits>({});

  const id = Number(useLocalSearchParams<{ id: string }>().id);
  const snapshots = useQuery(readSnapshots) ?? [];
  const snapshot = snapshots.find((each) => each.id === id);

  if (!snapshot || job.progress !== null) {
    return (
      <PushedScreen title={t('history.entry')}>
        {job.progress !== null && (
          <ProgressPanel title={t('history.working')} progress={job.progress} onCancel={job.cancel} />
        )}
      </PushedScreen>
    );
  }

  const correction = reviewCorrection(snapshots, snapshot, edits, now);
  const { judged, order, position } = correction;
  const isEdited =
    edits.exportedAt !== undefined || judged.answer !== snapshot.answer || position !== snapshot.position;
  const orderIsOpen = order.places.length > 0 && order.position === null;

  function edit(more: Edits): void {
    setEdits((before) => ({ ...before, ...more }));
  }

  function runConfirmed(action: 'save' | 'delete', work: (pace: Pace) => Promise<void>): void {
    void run(async () => {
      const option = { label: t(`common.${action}`), danger: action === 'delete' };

      if (await confirm(t(`history.${action}Question`), t(`history.${action}Body`), option)) {
        await job.start(work);
      }
    });
  }

  function save(): void {
    runConfirmed('save', (pace) => correctSnapshot(shown, id, edits, now, pace).then(goBack));
  }

  function remove(): void {
    runConfirmed('delete', (pace) =>
      deleteSnapshot(shown, id, pace).then(snapshots.length === 1 ? goHome : goBack),
    );
  }

  return (
    <PushedScreen
      title={t('history.entry')}
      footer={
        isEdited && (
          <Button label={t('common.save')} disabled={orderIsOpen || edits.dateIsInvalid} onPress={save} />
        )
      }
    >
      <ExportWarnings decision={correction} isLatest={position === snapshots.length} onEdit={edit} />
      <View>
        <ExportSummary facts={snapshot} />
        <FactRow label={t('history.imported')}>{format.date(snapshot.importedAt)}</FactRow>
        <ExportDateField facts={snapshot} value={judged.exportedAt} onEdit={edit} />
        <MenuRow danger icon="trash-outline" label={t('history.delete')} onPress={remove} />
      </View>
    </PushedScreen>
  );
}
