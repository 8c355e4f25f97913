import { memo, type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Drawing } from '../art/Drawing';
import type { Point } from '../art/geometry';
import { CANVAS, type Mood } from '../art/shapes';
import { useReducedMotion } from '../environment/motion';
import { useTheme } from '../ThemeProvider';
import { FEET, leftArm, rightArm } from './character';
import { characters } from './characters';
import { fadeIn, keyframes, type MascotPose, play, poseLength, stillMoment, type Track } from './choreography';
import { AT_DOOR, atDoor, doorway, ripple } from './door';
import type { MascotKind } from './knock';

interface Props {
  kind: MascotKind;
  size: number;
  pose?: MascotPose;
  /** The face between blinks and knocks. */
  mood?: Mood;
  /** Shown by default while knocking. */
  door?: boolean;
  /** Called when a single knock or a hop has ended. */
  onDone?: () => void;
}

const expressions = { idle: 'closed', hop: 'happy', knock: 'straining', 'knock-loop': 'straining' } as const;

/** Decoration, so hidden from screen readers. To replay a pose, change the `key`. */
export function Mascot({
  pose = 'idle',
  mood = 'awake',
  door = pose.startsWith('knock'),
  onDone,
  ...props
}: Props): ReactElement {
  const still = useReducedMotion();
  const finish = useEffectEvent(() => onDone?.());
  useEffect(() => {
    if (pose !== 'knock' && pose !== 'hop') return;
    const timer = setTimeout(() => finish(), poseLength(pose));
    return () => clearTimeout(timer);
  }, [pose]);
  return <Scene key={`${props.kind} ${pose} ${still}`} {...props} pose={pose} mood={mood} door={door} still={still} />;
}

const Scene = memo(function Scene({
  kind,
  size,
  pose,
  mood,
  door,
  still,
}: Required<Omit<Props, 'onDone'>> & { still: boolean }): ReactElement {
  const doorColors = useTheme().door;
  const character = characters[kind];
  const [clock] = useState(() => new Animated.Value(still ? stillMoment(pose) : 0));
  const [opacity] = useState(() => new Animated.Value(still && pose !== 'idle' ? 0 : 1));
  useEffect(() => {
    const animation = still ? fadeIn(opacity) : play(clock, pose);
    animation.start();
    return () => animation.stop();
  }, [clock, opacity, pose, still]);

  const layers = useMemo(() => {
    const turned = pose.startsWith('knock');
    return {
      door: doorway(doorColors),
      ripple: ripple(atDoor(character.knock.contact)),
      body: [...character.body, leftArm(character, pose === 'hop' ? -35 : character.restingArm)],
      face: character.face({ mood, atDoor: turned }),
      expression: character.face({ mood: expressions[pose], atDoor: turned }),
      arm: [rightArm(character, character.restingArm)],
    };
  }, [character, pose, mood, doorColors]);

  const time = pose === 'knock-loop' ? Animated.modulo(clock, poseLength(pose)) : clock;
  const tracks = keyframes(character, pose);
  function follow<Output extends number | string>(
    track: Track,
    convert: (value: number) => Output,
  ): Animated.AnimatedInterpolation<Output> {
    return time.interpolate({
      inputRange: tracks[track].map(([at]) => at),
      outputRange: tracks[track].map(([, value]) => convert(value)) as number[] | string[],
      extrapolate: 'clamp',
    });
  }

  const figureSize = door ? size * AT_DOOR.scale : size;
  const pixels = (units: number): number => (units * figureSize) / CANVAS;
  const degrees = (angle: number): string => `${angle}deg`;
  const origin = ([x, y]: Point): string => `${Math.round(pixels(x))}px ${Math.round(pixels(y))}px`;
  // From the centre, since a right-to-left layout would mirror an offset from the left.
  const [x, y] = door ? atDoor([CANVAS / 2, CANVAS / 2]) : [CANVAS / 2, CANVAS / 2];
  const position = [{ translateX: (x / CANVAS - 0.5) * size }, { translateY: (y / CANVAS - 0.5) * size }];

  return (
    <View aria-hidden testID={`mascot-${kind}`} style={[styles.scene, { width: size, height: size }]}>
      {door && (
        <View style={StyleSheet.absoluteFill}>
          <Drawing shapes={layers.door} size={size} />
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              {
                opacity: follow('ripple', Number),
                transform: [{ translateX: follow('ripple', (shown) => pixels(8 - 6 * shown)) }],
              },
            ]}
          >
            <Drawing shapes={layers.ripple} size={size} />
          </Animated.View>
        </View>
      )}
      <Animated.View
        style={{
          opacity,
          width: figureSize,
          height: figureSize,
          transformOrigin: origin(FEET),
          transform: [
            ...position,
            { translateX: follow('step', pixels) },
            { translateY: follow('lift', pixels) },
            { rotate: follow('lean', degrees) },
            { scaleX: follow('stretch', (stretch) => 1 / stretch) },
            { scaleY: follow('stretch', Number) },
          ],
        }}
      >
        <Drawing shapes={layers.body} size={figureSize} />
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: follow('expression', (shown) => 1 - shown) }]}>
          <Drawing shapes={layers.face} size={figureSize} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: follow('expression', Number) }]}>
          <Drawing shapes={layers.expression} size={figureSize} />
        </Animated.View>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {
              transformOrigin: origin(character.shoulders[1]),
              transform: [{ rotate: follow('arm', (angle) => degrees(angle - character.restingArm)) }],
            },
          ]}
        >
          <Drawing shapes={layers.arm} size={figureSize} />
        </Animated.View>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({ scene: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' } });
