import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import AppText from '../../../src/ui/AppText';
import RaisedPressable, { TONES } from '../../../src/ui/RaisedPressable';
import { MIN_TOUCH_SIZE, useTheme } from '../../../src/ui/theme';

const TRAVEL_MS = 180;

/** A word tile that travels from `origin`, a point of the window. An `isEmpty` one only keeps its space. */
const Tile = ({ text, tone = 'plain', origin, isSmall, isEmpty, ...props }) => {
  const { colors, isMotionReduced } = useTheme();
  const frameRef = useRef(null);
  const [offset] = useState(() => new Animated.ValueXY());

  useLayoutEffect(() => {
    if (!origin || isMotionReduced) return;
    frameRef.current.measure((x, y, width, height, pageX, pageY) => {
      offset.setValue({ x: origin.x - pageX - width / 2, y: origin.y - pageY - height / 2 });
      Animated.timing(offset, {
        toValue: { x: 0, y: 0 },
        duration: TRAVEL_MS,
        useNativeDriver: true,
      }).start();
    });
  }, [origin, offset, isMotionReduced]);

  return (
    <View
      ref={frameRef}
      collapsable={false}
      aria-hidden={isEmpty}
      style={[styles.frame, isEmpty && { backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[{ transform: offset.getTranslateTransform() }, isEmpty && styles.hidden]}
      >
        <RaisedPressable tone={tone} style={[styles.tile, isSmall && styles.smallTile]} {...props}>
          <AppText variant={isSmall ? 'body' : 'prompt'} color={TONES[tone].content}>
            {text}
          </AppText>
        </RaisedPressable>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: 14 },
  hidden: { opacity: 0 },
  tile: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', paddingHorizontal: 12, borderRadius: 14 },
  smallTile: { paddingHorizontal: 5 },
});

export default Tile;
