import {useRef, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {makeStyles, radius, size} from '../../styles';

/** Each edge is a fraction of the photo's width or height. */
export const WHOLE_PHOTO = {left: 0, top: 0, right: 1, bottom: 1};

const SMALLEST = 0.2;
const KEY_STEP = 0.02;
const ARROWS = {
  ArrowLeft: [-KEY_STEP, 0],
  ArrowRight: [KEY_STEP, 0],
  ArrowUp: [0, -KEY_STEP],
  ArrowDown: [0, KEY_STEP],
};
const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];

function moveEdge(edges, edge, by) {
  const [least, most] = {
    left: [0, edges.right - SMALLEST],
    right: [edges.left + SMALLEST, 1],
    top: [0, edges.bottom - SMALLEST],
    bottom: [edges.top + SMALLEST, 1],
  }[edge];
  return Math.min(Math.max(edges[edge] + by, least), most);
}

const moveCorner = (edges, [side, end], [across, down]) => ({
  ...edges,
  [side]: moveEdge(edges, side, across),
  [end]: moveEdge(edges, end, down),
});

const percent = fraction => Math.round(fraction * 100);

export function CropFrame({photo, edges, onChange}) {
  const styles = useStyles();
  const [room, setRoom] = useState({width: 0, height: 0});
  const dragStart = useRef();
  const fit = side => Math.max(room[side] - size.target, 0) / photo[side];
  const scale = Math.min(fit('width'), fit('height'));
  const width = photo.width * scale;
  const height = photo.height * scale;

  function grab({nativeEvent: {pageX, pageY}}) {
    dragStart.current = {pageX, pageY, edges};
  }

  function drag(corner, {pageX, pageY}) {
    const start = dragStart.current;
    const by = [(pageX - start.pageX) / width, (pageY - start.pageY) / height];
    onChange(moveCorner(start.edges, corner, by));
  }

  const nudge = (corner, by) => by && onChange(moveCorner(edges, corner, by));

  /** A screen reader moves a corner along the diagonal: up is inwards. */
  function adjust([side, end], actionName) {
    const step = actionName === 'increment' ? KEY_STEP : -KEY_STEP;
    nudge(
      [side, end],
      [side === 'left' ? step : -step, end === 'top' ? step : -step],
    );
  }

  const shade = {
    borderLeftWidth: edges.left * width,
    borderRightWidth: (1 - edges.right) * width,
    borderTopWidth: edges.top * height,
    borderBottomWidth: (1 - edges.bottom) * height,
  };

  return (
    <View
      style={styles.room}
      onLayout={event => setRoom(event.nativeEvent.layout)}>
      <View style={styles.margin}>
        <View style={{width, height}}>
          <Image
            source={{uri: photo.uri}}
            style={StyleSheet.absoluteFill}
            accessible
            accessibilityLabel="Your photo"
          />
          <View style={[styles.shade, shade]} />
        </View>
        {CORNERS.map(([side, end]) => (
          <View
            key={side + end}
            accessible
            tabIndex={0}
            role="slider"
            aria-label={`The ${end} ${side} corner`}
            aria-valuenow={percent(edges[side])}
            aria-valuetext={`${percent(edges[side])}% across, ${percent(edges[end])}% down`}
            accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
            onAccessibilityAction={({nativeEvent}) =>
              adjust([side, end], nativeEvent.actionName)
            }
            onKeyDown={({key}) => nudge([side, end], ARROWS[key])}
            style={[
              styles.handle,
              {left: edges[side] * width, top: edges[end] * height},
            ]}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={grab}
            onResponderMove={event => drag([side, end], event.nativeEvent)}>
            <View style={styles.knob} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.well,
    userSelect: 'none',
  },
  // Half a handle all round, since Android ignores touches outside a parent.
  margin: {padding: size.target / 2},
  shade: {...StyleSheet.absoluteFill, borderColor: colors.scrim},
  handle: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
}));
