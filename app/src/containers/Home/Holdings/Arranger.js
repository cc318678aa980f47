import {assetOf} from '@exchange/core/assets';
import {useState} from 'react';
import {View} from 'react-native';
import {
  AssetCard,
  AssetIcon,
  Button,
  Icon,
  IconButton,
  Row,
  Text,
} from '../../../components';
import {Handle} from '../../../components/Chart/gestures';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {makeStyles, size, space} from '../../../styles';

const HINT = 'Drag a holding by its grip, or use its arrows.';
const PITCH = size.button + space.s;

function moved(items, from, to) {
  const rest = items.filter((_, nth) => nth !== from);
  return [...rest.slice(0, to), items[from], ...rest.slice(to)];
}

function Bar({asset, isFirst, isLast, onStep, ...dragging}) {
  const styles = useStyles();
  const {name} = assetOf(asset);
  // An arrow at the end of the list stays enabled, or the keyboard would lose its place.
  const arrow = (icon, way, step, isAtEnd) => (
    <IconButton
      icon={icon}
      color="white"
      label={`Move ${name} ${way}`}
      onPress={() => onStep(step)}
      style={isAtEnd && styles.dimmed}
    />
  );
  return (
    <AssetCard asset={asset} watermark={false} style={styles.bar}>
      <Handle {...dragging}>
        <Row testID={`grip ${asset}`} gap={space.xs} style={styles.grip}>
          <Icon name="drag-vertical" color="white" />
          <AssetIcon asset={asset} size={28} inverted />
        </Row>
      </Handle>
      <Text
        weight="bold"
        color="white"
        modest
        numberOfLines={1}
        style={styles.name}>
        {name}
      </Text>
      {arrow('arrow-up', 'up', -1, isFirst)}
      {arrow('arrow-down', 'down', 1, isLast)}
    </AssetCard>
  );
}

/** Puts `assets` in order by dragging, or by buttons that a keyboard or a screen reader can press. */
export function Arranger({assets, onChange, onDone}) {
  const styles = useStyles();
  const [drag, setDrag] = useState(null);
  const [news, setNews] = useState(null);
  useAnnouncement(news);
  const within = place => Math.min(Math.max(place, 0), assets.length - 1);

  function move(from, wanted) {
    const to = within(wanted);
    onChange(moved(assets, from, to));
    setNews(
      `${assetOf(assets[from]).name} is number ${to + 1} of ${assets.length}.`,
    );
  }

  // The rows only shift during a drag: moving its element would cost a browser the pointer.
  const exactPlace = drag && within(drag.from + drag.distance / PITCH);
  const shown = drag
    ? moved(assets, drag.from, Math.round(exactPlace))
    : assets;
  const shiftOf = (asset, nth) => {
    const isHeld = drag?.from === nth;
    const place = isHeld ? exactPlace : shown.indexOf(asset);
    return {
      zIndex: isHeld ? 1 : 0,
      transform: [{translateY: (place - nth) * PITCH}],
    };
  };

  function drop() {
    if (drag) move(drag.from, Math.round(exactPlace));
    setDrag(null);
  }

  return (
    <>
      <Text role="status" variant="small" color="muted">
        {news ?? HINT}
      </Text>
      <View role="list" aria-label="Order of holdings" style={styles.list}>
        {assets.map((asset, nth) => (
          <View key={asset} role="listitem" style={shiftOf(asset, nth)}>
            <Bar
              asset={asset}
              isFirst={nth === 0}
              isLast={nth === assets.length - 1}
              onStep={step => move(nth, nth + step)}
              onStart={() => setDrag({from: nth, distance: 0})}
              onDrag={distance => setDrag({from: nth, distance})}
              onEnd={drop}
            />
          </View>
        ))}
      </View>
      <Button label="Done" onPress={onDone} />
    </>
  );
}

const useStyles = makeStyles(() => ({
  list: {gap: space.s},
  bar: {
    height: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: space.xs,
  },
  grip: {height: size.button, paddingHorizontal: space.s},
  name: {flex: 1},
  dimmed: {opacity: 0.4},
}));
