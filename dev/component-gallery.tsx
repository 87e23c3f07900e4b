import { parseQtField } from '@/domain/qtc/qtc-fields';
import { AppText, Label } from '@/ui/app-text';
import { Button, ButtonGroup } from '@/ui/controls/button';
import { OptionChips } from '@/ui/controls/option-chips';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Banner } from '@/ui/feedback/banner';
import { ConfirmDialog } from '@/ui/feedback/confirm-dialog';
import { EmptyState } from '@/ui/feedback/empty-state';
import { useShowToast } from '@/ui/feedback/toast';
import { NumericFieldGroup } from '@/ui/fields/numeric-field-group';
import { IconTile } from '@/ui/icon';
import { ICON_PATHS, type IconName } from '@/ui/icon-paths';
import { Card } from '@/ui/layout/card';
import { HeroCard } from '@/ui/layout/hero-card';
import { TabScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { BandScale } from '@/ui/results/band-scale';
import { Chip } from '@/ui/results/chip';
import { ScoreRing } from '@/ui/results/score-ring';
import { useAreFontsSettled } from '@/ui/theme/fonts';
import type { Tone } from '@/ui/theme/tones';
import { UiProviders } from '@/ui/ui-providers';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const TONES: Tone[] = ['neutral', 'info', 'severity0', 'severity1', 'severity2', 'severity3', 'severity4'];
const OPTIONS = [
  { value: true, title: 'On' },
  { value: false, title: 'Off' },
];

function ControlSamples(): ReactElement {
  const [isOn, setIsOn] = useState(true);
  const [text, setText] = useState('');
  return (
    <Card className="gap-gap">
      <NumericFieldGroup
        fields={[
          {
            label: 'QT',
            unit: 'ms',
            placeholder: '200–700',
            text,
            onChangeText: setText,
            error: parseQtField(text).error,
          },
        ]}
      />
      <SegmentedControl accessibleName="Segments" options={OPTIONS} selectedValue={isOn} onSelect={setIsOn} />
      <OptionChips accessibleName="Chips" options={OPTIONS} selectedValue={isOn} onSelect={setIsOn} />
      <SwitchRow icon="lineChart" title="Switch row" subtitle="Subtitle" isOn={isOn} onChange={setIsOn} />
    </Card>
  );
}

function FeedbackSamples(): ReactElement {
  const showToast = useShowToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <ButtonGroup>
        <Button title="Toast" onPress={() => showToast({ message: 'Copied' })} />
        <Button
          title="Error toast"
          variant="secondary"
          onPress={() => showToast({ message: 'Could not copy.', isError: true })}
        />
        <Button title="Dialog" variant="destructive" onPress={() => setIsDialogOpen(true)} />
        <Button title="Disabled" isDisabled onPress={closeDialog} />
      </ButtonGroup>
      <Banner tone="danger" title="Danger" />
      <Banner tone="warning" title="Warning" detail="With a detail line." />
      <Banner tone="info" title="Information" detail="With a detail line." />
      <EmptyState icon="search" title="Empty state" message="Says what to do next." />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete?"
          message="This cannot be undone."
          confirmTitle="Delete"
          onConfirm={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

function ResultSamples(): ReactElement {
  return (
    <>
      <HeroCard>
        <Label color="tabInactive">Hero card</Label>
        <AppText variant="mainFigure" color="white">
          640
        </AppText>
      </HeroCard>
      <Card accentTone="severity2" className="gap-gap">
        <ScoreRing value={12} maximum={27} tone="severity2" />
        <BandScale segments={TONES.map((tone, start) => ({ tone, start }))} end={TONES.length} value={4.5} />
        <View className="flex-row flex-wrap gap-2">
          {TONES.map((tone) => (
            <Chip key={tone} title={tone} tone={tone} />
          ))}
        </View>
      </Card>
    </>
  );
}

export function ComponentGallery(): ReactElement | null {
  if (!useAreFontsSettled()) return null;
  return (
    <SafeAreaProvider>
      <UiProviders>
        <TabScreen title="Components" icon="table">
          <Section title="Controls">
            <ControlSamples />
          </Section>
          <Section title="Results">
            <ResultSamples />
          </Section>
          <Section title="Feedback">
            <FeedbackSamples />
          </Section>
          <Section title="Icons">
            <View className="flex-row flex-wrap gap-2">
              {Object.keys(ICON_PATHS).map((name) => (
                <IconTile key={name} name={name as IconName} />
              ))}
            </View>
          </Section>
        </TabScreen>
      </UiProviders>
    </SafeAreaProvider>
  );
}
