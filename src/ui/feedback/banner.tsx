import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from '../app-text';
import { Icon } from '../icon';
import { DURATIONS_MS } from '../theme/tokens';

import { FadeIn } from './fade-in';
import { useAnnouncement } from './use-announcement';

const FILL_CLASSES = { danger: 'bg-dangerFill', warning: 'bg-warningFill', info: 'bg-infoFill' };

interface BannerProps extends PropsWithChildren {
  tone: keyof typeof FILL_CLASSES;
  title: string;
  detail?: string;
}

/** A message that is announced when it appears. Its children are actions. */
export function Banner({ tone, title, detail, children }: BannerProps): ReactElement {
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  const color = `${tone}Text` as const;
  return (
    <FadeIn durationMs={DURATIONS_MS.row}>
      <View className={`gap-2.5 rounded-card px-card py-3 ${FILL_CLASSES[tone]}`}>
        <View accessible role="alert" className="flex-row gap-2.5">
          <Icon name={tone === 'info' ? 'info' : 'warning'} color={color} size={22} />
          <View className="flex-1">
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
            {detail !== undefined && <Caption color={color}>{detail}</Caption>}
          </View>
        </View>
        {children}
      </View>
    </FadeIn>
  );
}
