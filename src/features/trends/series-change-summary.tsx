import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSeriesChangeExport } from '@/domain/scales/scale-export';
import {
  describeImportantChange,
  IMPORTANT_CHANGE_FLAG,
  type ScoreChange,
  type SeriesChange,
} from '@/domain/scales/score-change';
import { AppText, Caption, Label } from '@/ui/app-text';
import { Columns } from '@/ui/layout/columns';
import { Divider } from '@/ui/layout/list-card';
import { Figure } from '@/ui/results/figure';

import { ExportButtons } from '../results/export-buttons';

function ChangeColumn({ change }: { change: ScoreChange }): ReactElement {
  const { name, pointsText, pointsUnit, percentText, arithmeticLines, reachesImportantChange } = change;
  return (
    <View accessible>
      <Label>{name}</Label>
      <Figure
        text={pointsText}
        caption={percentText === null ? pointsUnit : `${pointsUnit} · ${percentText}`}
      />
      {arithmeticLines.map((line) => (
        <Caption key={line}>{line}</Caption>
      ))}
      {reachesImportantChange && (
        <AppText variant="captionStrong" color="infoText" className="mt-1">
          {IMPORTANT_CHANGE_FLAG}
        </AppText>
      )}
    </View>
  );
}

export function SeriesChangeSummary({ change }: { change: SeriesChange }): ReactElement {
  return (
    <>
      <Divider />
      <Columns>
        <ChangeColumn change={change.sinceFirst} />
        <ChangeColumn change={change.sincePrevious} />
      </Columns>
      <Caption>{describeImportantChange(change.scale)}</Caption>
      <ExportButtons formatText={(timestampMs) => formatSeriesChangeExport(change, timestampMs)} />
    </>
  );
}
