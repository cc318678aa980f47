import {useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsSignedIn} from '../../store/session';
import {makeStyles, size, space, useIsWide} from '../../styles';
import {TAB_NAMES, goBack} from '../../utils/navigation';
import {Row} from '../layout';
import {Text} from '../Text';
import {Bell, Eye, HeaderButton} from './HeaderButtons';
import {SandboxBadge} from './SandboxBadge';

const FIRST_SCREENS = ['Welcome', ...TAB_NAMES];

export function TitleBar({title, logo, actions, bell, eye}) {
  const styles = useStyles();
  const isWide = useIsWide();
  // On a wide screen the eye and the bell are above the side column.
  const hasUserButtons = useSelector(selectIsSignedIn) && !isWide;
  const canGoBack = !FIRST_SCREENS.includes(useRoute().name);
  return (
    <Row gap={0} style={isWide ? styles.wideBar : styles.bar}>
      {canGoBack && (
        <HeaderButton
          icon="arrow-left"
          label="Back"
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Row wrap style={styles.titles}>
        {logo}
        <Text
          heading
          level={1}
          modest
          variant={isWide ? 'headline' : 'title'}
          color={isWide ? 'text' : 'onBar'}
          style={styles.title}>
          {title}
        </Text>
        <SandboxBadge onBar={!isWide} />
      </Row>
      {actions}
      {eye && hasUserButtons && <Eye />}
      {bell && hasUserButtons && <Bell />}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  bar: {minHeight: size.header, paddingLeft: space.l, paddingRight: space.s},
  wideBar: {minHeight: size.wideHeader},
  back: {marginLeft: -space.m},
  titles: {flex: 1, rowGap: 0, paddingVertical: space.xs},
  title: {flexShrink: 1},
}));
