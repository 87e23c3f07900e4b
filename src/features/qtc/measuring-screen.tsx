import type { ReactElement } from 'react';

import { Caption } from '@/ui/app-text';
import { Card } from '@/ui/layout/card';
import { StackScreen } from '@/ui/layout/screen';
import { ScrollPage } from '@/ui/layout/scroll-page';
import { Section } from '@/ui/layout/section';

import { ClearFormButton } from '../forms/clear-form-button';
import { StaleInputPrompt } from '../forms/stale-input-prompt';

import { BoxConverterCard } from './box-converter-card';
import { EcgDiagram } from './ecg-diagram';

export function MeasuringScreen(): ReactElement {
  return (
    <StackScreen title="Measuring the QT" action={<ClearFormButton formId="boxes" />}>
      <ScrollPage>
        <StaleInputPrompt formId="boxes" />
        <Card className="gap-2.5">
          <EcgDiagram />
          <Caption>
            In this schematic, QT runs from the start of the QRS to the end of the T wave, and RR from one R
            peak to the next.
          </Caption>
        </Card>
        <Section title="Small-box converter">
          <BoxConverterCard />
        </Section>
      </ScrollPage>
    </StackScreen>
  );
}
