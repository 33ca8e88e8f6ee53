import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { RadioCard } from '@/components/ui/RadioCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Merge, type MergeVersions, type Versions } from '@/domain/merge';
import { useSpoken } from '@/hooks/ui/useSpoken';
import { FieldValue, valueText, type FieldDescription } from './FieldValue';

const SIDES = ['edited', 'stored'] as const;
type Side = (typeof SIDES)[number];

interface Props<Version> {
  versions: Versions<Version>;
  mergeVersions: MergeVersions<Version>;
  describeField: (name: string, version: Version) => FieldDescription;
  onChoose: (merged: Version) => void;
  onBack: () => void;
  busy: boolean;
}

/** Shows both values of each field that two people have changed, and lets the later one choose. */
export function VersionChoice<Version>(props: Props<Version>): ReactElement {
  const { versions, mergeVersions, describeField, onChoose, onBack, busy } = props;
  const { t } = useTranslation();
  const [choices, setChoices] = useState<Record<string, Side>>({});
  const merge = new Merge();
  const stored = mergeVersions(versions, merge);
  const edited = mergeVersions(versions, new Merge(() => true));
  const { conflicts } = merge;
  const hint = t(conflicts.length > 0 ? 'edits.hint' : 'edits.noConflict');
  useSpoken(hint);

  const save = (): void =>
    onChoose(mergeVersions(versions, new Merge((name) => choices[name] === 'edited')));
  const isUndecided = conflicts.some((name) => !choices[name]);
  return (
    <Screen
      title={t('edits.title')}
      onBack={onBack}
      footer={
        <Button label={t('composer.save')} disabled={isUndecided} busy={busy} onPress={save} />
      }
    >
      <ScrollBody>
        <Text tone="quiet">{hint}</Text>
        {conflicts.map((name) => (
          <FieldChoice
            key={name}
            edited={describeField(name, edited)}
            stored={describeField(name, stored)}
            value={choices[name]}
            onChange={(side) => setChoices({ ...choices, [name]: side })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}

interface FieldChoiceProps extends Record<Side, FieldDescription> {
  value: Side | undefined;
  onChange: (side: Side) => void;
}

function FieldChoice({ value, onChange, ...sides }: FieldChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { label } = sides.edited;
  return (
    <Column gap="sm">
      <SectionTitle>{label}</SectionTitle>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {SIDES.map((side) => (
          <RadioCard
            key={side}
            label={t(`edits.${side}`)}
            hint={valueText(sides[side])}
            selected={value === side}
            onPress={() => onChange(side)}
          >
            <Column grow gap="xs">
              <Text variant="small" tone="primary" bold>
                {t(`edits.${side}`)}
              </Text>
              <FieldValue {...sides[side]} />
            </Column>
          </RadioCard>
        ))}
      </Column>
    </Column>
  );
}
