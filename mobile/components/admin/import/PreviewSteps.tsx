import { countUnanswered, isQuestion } from '@dental/core/admin/answers';
import type { EntrySort, ImportPreview, ImportReport, LayoutChoice } from '@dental/core/api/price-lists';
import { useState, type ReactElement } from 'react';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { useUnsavedQuestion } from '@/components/ui/use-unsaved-question';
import { isRefusal } from '@/data/api-error';
import { usePreviewAgain, useSaveList } from '@/data/price-lists';
import { useLocale } from '@/i18n/use-locale';
import { ColumnsStep } from './ColumnsStep';
import { GroupPanel, WholeGroup } from './EntryGroups';
import { Problems } from './Problems';
import { ReportPanel } from './ReportPanel';
import { useDecisions } from './use-decisions';

interface PreviewStepsProps {
  fileName: string;
  first: ImportPreview;
  onSaved: (report: ImportReport) => void;
  onDrop: () => void;
}

/** From an uploaded file to its saving: its columns if need be, then its faults or all that it would change. */
export function PreviewSteps({ fileName, first, onSaved, onDrop }: PreviewStepsProps): ReactElement {
  const { t } = useLocale();
  const [{ preview, choice }, setSeen] = useState({ preview: first, choice: {} as LayoutChoice });
  const [opened, setOpened] = useState<EntrySort | 'columns'>();
  const decisions = useDecisions();
  const again = usePreviewAgain(first.id);
  const save = useSaveList(preview);
  const askThen = useUnsavedQuestion(decisions.isStarted);
  const { status, layout, report } = preview;
  const close = (): void => setOpened(undefined);
  const drop = (): void => void askThen(onDrop);

  function chooseLayout(next: LayoutChoice): void {
    again.mutate(next, {
      onSuccess: (fresh) => {
        setSeen({ preview: fresh, choice: next });
        setOpened(next.columns ? undefined : 'columns');
        decisions.forgetAll();
        save.reset();
      },
    });
  }

  function send(): void {
    save.mutate(decisions.made, {
      onSuccess: onSaved,
      onError: (error) => {
        if (!isRefusal(error, 'preview_outdated')) return;
        // "Yes to all" was said of other rows.
        decisions.forgetAnswers();
        again.mutate(choice, { onSuccess: (fresh) => setSeen({ preview: fresh, choice }) });
      },
    });
  }

  if (opened === 'columns' || status === 'needs_columns')
    return (
      <ColumnsStep
        key={layout.sheet}
        layout={layout}
        lack={status === 'needs_columns' ? preview.problems[0]?.message : undefined}
        error={again.error?.message}
        isBusy={again.isPending}
        onChoose={chooseLayout}
        onBack={status === 'needs_columns' ? drop : close}
      />
    );

  const group = report?.groups.find(({ sort }) => sort === opened);
  if (group)
    return (
      <Screen key={group.sort} band={<TitleBand title={group.title} back={close} />}>
        <WholeGroup preview={preview} group={group} decisions={decisions} />
      </Screen>
    );

  const groups = report?.groups ?? [];
  const unanswered = countUnanswered(groups, decisions.made);
  const canSave = Boolean(report?.changeCount) || groups.some(({ sort }) => isQuestion(sort));
  const bar = (
    <BottomBar problem={unanswered > 0 && t('priceList.unanswered', { rows: unanswered })}>
      {save.error && <Notice kind="warning" message={(again.error ?? save.error).message} />}
      {canSave ? (
        <Button
          label={t('priceList.save')}
          disabled={unanswered > 0}
          busy={save.isPending || again.isPending}
          onPress={send}
        />
      ) : (
        <Button look="outline" label={t('priceList.anotherFile')} onPress={drop} />
      )}
    </BottomBar>
  );
  const columnsButton = (
    <Button
      compact
      look="outline"
      icon="options"
      label={t('priceList.changeColumns')}
      onPress={() => setOpened('columns')}
    />
  );
  return (
    <Screen band={<TitleBand title={fileName} back={drop} />} bar={bar}>
      <ScrollBody>
        {report ? (
          <ReportPanel title={t(canSave ? 'priceList.wouldChange' : 'priceList.noChange')} report={report}>
            {columnsButton}
          </ReportPanel>
        ) : (
          <>
            {columnsButton}
            <Problems {...preview} />
          </>
        )}
        {groups.map((one) => (
          <GroupPanel key={one.sort} group={one} decisions={decisions} onOpen={() => setOpened(one.sort)} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
