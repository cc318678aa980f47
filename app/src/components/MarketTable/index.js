import {memo, useMemo} from 'react';
import {Pressable, View} from 'react-native';
import {Icon, Text, Touchable} from '..';
import {
  makeStyles,
  makeVariants,
  radius,
  size,
  space,
  useTextScale,
} from '../../styles';
import {showPair} from '../../utils/navigation';
import {fittingColumns} from './columns';

const cellStyle = makeVariants((width, isWords, isFixed) => ({
  flexBasis: width,
  flexGrow: isFixed ? 0 : isWords ? 12 : 1,
  flexShrink: isWords ? 1 : 0,
  alignItems: isWords ? 'flex-start' : 'flex-end',
}));

/**
 * The `pairs` under as many of the named `columns` as fit into `room`. With
 * `onSort`, a heading sorts by its column, and a second time the other way.
 */
export function MarketTable({
  pairs,
  statistics,
  columns: names,
  room,
  sort,
  onSort,
}) {
  const styles = useStyles();
  const scale = useTextScale();
  const columns = useMemo(
    () =>
      fittingColumns(names, room / scale).map(column => {
        const {width, isWords, isFixed} = column;
        const style = cellStyle(
          isFixed ? width : width * scale,
          isWords,
          isFixed,
        );
        return {...column, style};
      }),
    [names, room, scale],
  );
  return (
    <View role="table" aria-label="Markets">
      <View role="row" style={styles.headings}>
        {columns.map(column => (
          <Heading key={column.name} {...{column, sort, onSort}} />
        ))}
      </View>
      {pairs.map(pair => (
        <TableRow
          key={pair}
          {...{pair, columns}}
          statistics={statistics?.[pair]}
        />
      ))}
    </View>
  );
}

function Heading({
  column: {name, title, isUntitled, isWords, sorts, style},
  sort,
  onSort,
}) {
  const styles = useStyles();
  const isSorted = sort?.by === name;
  const isRising = isSorted && sort.isRising;
  const order = isRising ? 'ascending' : 'descending';
  const words = (
    <Text
      variant="small"
      weight="semibold"
      color={isSorted ? 'text' : 'muted'}
      style={isUntitled && styles.unseen}>
      {title}
    </Text>
  );
  return (
    <View
      role="columnheader"
      aria-sort={isSorted ? order : undefined}
      style={style}>
      {onSort && sorts ? (
        <Touchable
          label={`Sort by ${title}`}
          onPress={() =>
            onSort({
              by: name,
              isRising: isSorted ? !isRising : Boolean(isWords),
            })
          }
          style={[styles.sorter, isWords && styles.wordsFirst]}>
          {isSorted && (
            <Icon name={isRising ? 'arrow-up' : 'arrow-down'} size={14} />
          )}
          {words}
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}

// A pointer may click anywhere in a row. The keyboard and screen readers use the name.
const TableRow = memo(function TableRow({pair, columns, statistics}) {
  const styles = useStyles();
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      testID={`market-${pair}`}
      onPress={() => showPair(pair)}
      style={({hovered, pressed}) => [
        styles.row,
        (hovered || pressed) && styles.lit,
      ]}>
      {columns.map(({name, Cell, props, style}) => (
        <View key={name} role="cell" style={style}>
          <Cell {...{pair, statistics}} {...props} />
        </View>
      ))}
    </Pressable>
  );
});

const useStyles = makeStyles(({colors}) => ({
  headings: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
  },
  sorter: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xxs,
    borderRadius: radius.tag,
  },
  wordsFirst: {flexDirection: 'row-reverse'},
  unseen: {width: 1, height: 1, overflow: 'hidden'},
  row: {
    minHeight: size.target + space.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  lit: {backgroundColor: colors.well},
}));
