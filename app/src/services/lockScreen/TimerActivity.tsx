import {HStack, Image, Spacer, Text, VStack} from '@expo/ui/swift-ui';
import {
  font,
  frame,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import {
  type LiveActivityEnvironment,
  type LiveActivityLayout,
  createLiveActivity,
} from 'expo-widgets';

import type {LockScreenTimer} from '../types';

export type TimerActivityProps = Pick<
  LockScreenTimer,
  'tone' | 'startedAt' | 'expiresAt' | 'title' | 'detail'
> & {
  /** Replaces everything else once the activity is stale. */
  staleText: string;
};

// Compiled to a string that runs outside the app: it can use its arguments
// and @expo/ui, and nothing else from this file.
const TimerLayout = (
  props: TimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout => {
  'widget';
  if (environment.isStale) {
    const clock = <Image systemName="clock" color="orange" />;
    const notice = (
      <HStack spacing={12} modifiers={[padding({all: 16})]}>
        {clock}
        <Text modifiers={[font({size: 16, weight: 'semibold'})]}>
          {props.staleText}
        </Text>
        <Spacer />
      </HStack>
    );
    return {
      banner: notice,
      expandedBottom: notice,
      compactLeading: clock,
      minimal: clock,
    };
  }

  const icon =
    props.tone === 'sleeping' ? (
      <Image systemName="moon.fill" color="indigo" />
    ) : (
      <Image systemName="checkmark.circle.fill" color="green" />
    );
  // SwiftUI's timer text takes all the width that it is offered.
  const countdown = (size: number, maxWidth: number) => (
    <Text
      timerInterval={{
        lower: new Date(props.startedAt),
        upper: new Date(props.expiresAt),
      }}
      countsDown
      modifiers={[
        font({size, weight: 'semibold'}),
        monospacedDigit(),
        multilineTextAlignment('trailing'),
        frame({maxWidth, alignment: 'trailing'}),
      ]}
    />
  );
  const summary = (
    <HStack spacing={12} modifiers={[padding({all: 16})]}>
      {icon}
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({size: 18, weight: 'semibold'})]}>
          {props.title}
        </Text>
        <Text modifiers={[font({size: 14})]}>{props.detail}</Text>
      </VStack>
      <Spacer />
      {countdown(24, 120)}
    </HStack>
  );
  return {
    banner: summary,
    expandedBottom: summary,
    compactLeading: icon,
    compactTrailing: countdown(13, 64),
    minimal: icon,
  };
};

export const timerActivity = createLiveActivity('CheckInTimer', TimerLayout);
