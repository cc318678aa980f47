import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text, Touchable} from '..';
import {size} from '../../styles';
import {LegalSheet} from './LegalSheet';
import {LEGAL_TITLES} from './titles';

/** Opens a document over the form or order in hand, which stays as it is. */
export function LegalLink({name, version, label = LEGAL_TITLES.get(name)}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={label}
        onPress={() => setIsOpen(true)}
        style={styles.link}>
        <Text variant="label" color="link">
          {label}
        </Text>
      </Touchable>
      <LegalSheet
        {...{name, version}}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.target,
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
});
