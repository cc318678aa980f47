import {assetOf} from '@exchange/core/assets';
import {useState} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, size, space} from '../styles';
import {AssetIcon} from './AssetIcon';
import {FieldFrame} from './Field';
import {Icon} from './Icon';
import {Row} from './layout';
import {ListRow} from './rows';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Empty} from './states';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const assetOptions = (symbols, detailOf = symbol => symbol) =>
  symbols.map(symbol => ({
    value: symbol,
    label: assetOf(symbol).name,
    detail: detailOf(symbol),
    left: <AssetIcon asset={symbol} />,
  }));

const plain = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

/** Ignores case and accents. The likeliest come first, since Enter takes the first. */
function matching(options, search) {
  const wanted = plain(search);
  if (wanted === '') return options;
  const having = test =>
    options.filter(({label, value, aliases = []}) =>
      [label, String(value), ...aliases].map(plain).some(test),
    );
  return [
    ...new Set([
      ...having(name => name === wanted),
      ...options.filter(({label}) => plain(label).startsWith(wanted)),
      ...having(name => name.startsWith(wanted)),
      ...having(name => name.includes(wanted)),
    ]),
  ];
}

/** A sheet with a list to choose from. Choosing closes it. */
export const Picker = ({visible, children, ...props}) => (
  <Sheet
    visible={visible}
    title={props.title}
    onClose={props.onClose}
    tall={props.searchable}>
    {children}
    <Choices {...props} />
  </Sheet>
);

/** The search is kept inside the sheet: on a phone, its props arrive a render late. */
function Choices({title, options, value, onSelect, onClose, searchable}) {
  const [search, setSearch] = useState('');
  const shown = matching(options, search);

  function choose(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <>
      {searchable && (
        <SearchField
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => shown.length > 0 && choose(shown[0])}
        />
      )}
      <View role="radiogroup" aria-label={title}>
        {shown.map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            left={option.left}
            title={option.label}
            detail={option.detail}
            onPress={() => choose(option)}
            right={
              <Row>
                {typeof option.right === 'string' ? (
                  <Text>{option.right}</Text>
                ) : (
                  option.right
                )}
                <View style={{width: size.icon}}>
                  {option.value === value && <Icon name="check" color="link" />}
                </View>
              </Row>
            }
          />
        ))}
      </View>
      {shown.length === 0 && (
        <Empty
          icon="magnify"
          title="Nothing matches"
          detail="Try another spelling."
        />
      )}
    </>
  );
}

export function PickerField({
  ref,
  label,
  options,
  value,
  onChange,
  error,
  hint,
  searchable,
  placeholder = 'Choose',
}) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder;
  return (
    <>
      <FieldFrame label={label} error={error} hint={hint}>
        <Touchable
          ref={ref}
          label={`${label}: ${shown}`}
          aria-haspopup="dialog"
          onPress={() => setOpen(true)}
          style={styles.choice}>
          {chosen?.left}
          <Text color={chosen ? 'text' : 'muted'} style={styles.words}>
            {shown}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </Touchable>
      </FieldFrame>
      <Picker
        {...{options, value, searchable}}
        visible={isOpen}
        title={label}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const useStyles = makeStyles(() => ({
  choice: {
    flex: 1,
    minHeight: size.button - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderRadius: radius.field,
  },
  words: {flex: 1},
}));
