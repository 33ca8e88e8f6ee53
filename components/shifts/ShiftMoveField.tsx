import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { isEvent } from '@/domain/events/eventPost';
import { asksAboutShifts } from '@/domain/events/form';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';

/** Appears when an edit moves a whole event that has shifts, and must then be answered. */
export function ShiftMoveField({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const [original, event] = useWatch({ control, name: ['original', 'event'] });
  const move = useField(control, 'event.shiftMove');
  if (!isEvent(original) || !asksAboutShifts(event, original.event)) return null;
  return (
    <Card edge="warm">
      <ChoiceChips
        label={t('edits.shifts.question')}
        hint={t('edits.shifts.hint')}
        options={[
          { value: 'along', label: t('edits.shifts.along') },
          { value: 'stay', label: t('edits.shifts.stay') },
        ]}
        {...move}
      />
    </Card>
  );
}
