import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { showOverlay } from '@/components/overlay';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Line } from '@/components/stack';
import { notify } from '@/components/toast';
import type { LiftSetup } from '@/domain/equipment';
import { addRow, withTemplate, withWarmUp, type PlanDraft, type RowDraft } from '@/domain/plan-draft';
import { planWarmUp, type PlanReview } from '@/domain/plan-review';
import type { PlanTemplate } from '@/domain/plan-templates';
import { space } from '@/theme/tokens';
import { PlanRowItem } from './plan-row-item';
import { TemplateSheet } from './template-sheet';

interface PlanRowsProps {
  draft: PlanDraft;
  review: PlanReview;
  setup: LiftSetup;
  /** Takes a function, since Undo can come after other edits. */
  onChange: (change: (draft: PlanDraft) => PlanDraft) => void;
}

export function PlanRows({ draft, review, setup, onChange }: PlanRowsProps): ReactElement {
  const [openKey, setOpenKey] = useState<number>();
  const changeRows = (change: (rows: readonly RowDraft[]) => RowDraft[]): void =>
    onChange((current) => ({ ...current, rows: change(current.rows) }));

  const add = (): void => {
    const rows = addRow(draft.rows);
    changeRows(() => rows);
    setOpenKey(rows.at(-1)?.draftKey);
  };

  const applyTemplate = (template: PlanTemplate): void => {
    const { max, ...replaced } = draft;
    onChange((current) => withTemplate(current, template));
    if (replaced.rows.length === 0) return;
    notify('Rows replaced', { undo: () => onChange((current) => ({ ...current, ...replaced })) });
  };

  const addWarmUp = (): void => {
    const warmUp = planWarmUp(review, setup);
    if (warmUp.ok) changeRows((rows) => withWarmUp(rows, warmUp.value));
    else notify(warmUp.error, { tone: 'danger' });
  };

  return (
    <Section title={draft.name || 'Sets'}>
      <Card>
        {review.rows.length === 0 && (
          <Row title="No sets yet" detail="Add a row of sets × reps @ percent, or start from a template." />
        )}
        {review.rows.map((row, index) => {
          const { draftKey } = row.draft;
          return (
            <PlanRowItem
              key={draftKey}
              review={row}
              index={index}
              isLast={index === review.rows.length - 1}
              setup={setup}
              isOpen={draftKey === openKey}
              onToggle={() => setOpenKey(draftKey === openKey ? undefined : draftKey)}
              onChangeRows={changeRows}
            />
          );
        })}
        <Line isSpread style={styles.actions}>
          <Button preset="link" icon="add" label="Add row" onPress={add} style={styles.flush} />
          <Button
            preset="chip"
            label="Templates"
            onPress={() => showOverlay(<TemplateSheet onChoose={applyTemplate} />)}
          />
        </Line>
      </Card>
      {draft.rows.length > 0 && (
        <Button
          preset="inline"
          label={draft.rows.some(({ isWarmUp }) => isWarmUp) ? 'Redo warm-up' : 'Add warm-up'}
          onPress={addWarmUp}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: space.related },
  flush: { paddingLeft: 0 },
});
