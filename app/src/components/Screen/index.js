import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, space, useIsWide, useTheme} from '../../styles';
import {TAB_NAMES} from '../../utils/navigation';
import {Boundary} from '../Boundary';
import {Gradient} from '../Gradient';
import {Banner} from './Banner';
import {OfflineBanner} from './OfflineBanner';
import {AboveKeyboard, Scroller} from './Scroller';
import {TitleBar} from './TitleBar';

/**
 * The frame of every screen. `header` stays on the blue bar, `hero` scrolls away
 * with the page, and `footer` stays above the keyboard. With `cards`, a wide
 * screen leaves it to the children to draw their own Sections.
 */
export function Screen({
  header,
  hero,
  footer,
  scroll = true,
  padded = true,
  cards = false,
  onRefresh,
  refreshing,
  onScroll,
  children,
  ...titleBar
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = TAB_NAMES.includes(useRoute().name);
  const isLoose = cards && isWide;
  const surface = {backgroundColor: isWide ? colors.card : colors.page};
  const isOnBlue = !isWide || Boolean(header || hero);

  const content = (
    <>
      {hero && (
        <View
          style={[
            styles.hero,
            isWide && styles.wideHero,
            isLoose && styles.heroCard,
          ]}>
          <Gradient color={colors.barEnd} />
          {hero}
        </View>
      )}
      <View
        style={[
          scroll ? styles.grow : styles.fill,
          isLoose
            ? styles.cards
            : [surface, isOnBlue && styles.page, padded && styles.padded],
          hero && !isLoose && styles.overHero,
        ]}>
        {children}
      </View>
    </>
  );

  return (
    <View
      role="main"
      style={[
        styles.fill,
        isWide ? styles.wide : styles.blue,
        {paddingTop: insets.top},
      ]}>
      <TitleBar {...titleBar} />
      <OfflineBanner style={isWide ? styles.wideBanner : styles.banner} />
      <View
        style={[
          styles.fill,
          isWide && !isLoose && styles.card,
          isOnBlue && !isLoose && styles.blue,
        ]}>
        {header && (
          <View style={[styles.header, isWide && styles.wideHeader]}>
            {header}
          </View>
        )}
        {scroll ? (
          <Scroller
            style={[
              styles.fill,
              isOnBlue && !hero && styles.page,
              !hero && !isLoose && surface,
            ]}
            contentContainerStyle={styles.grow}
            onBar={Boolean(hero)}
            footerHeight={footer ? footerHeight : 0}
            {...{onRefresh, refreshing, onScroll}}>
            {content}
          </Scroller>
        ) : (
          content
        )}
        <Boundary frame={() => null}>
          <Banner style={!isLoose && surface} />
        </Boundary>
        {footer && (
          <AboveKeyboard
            gapBelow={insets.bottom + (isWide ? space.xl : 0)}
            onHeight={setFooterHeight}
            style={[styles.footer, surface, isLoose && styles.card]}>
            {footer}
          </AboveKeyboard>
        )}
        {!isTab && <View style={[surface, {height: insets.bottom}]} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  blue: {backgroundColor: colors.bar},
  wide: {backgroundColor: colors.backdrop, paddingBottom: space.xl},
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  banner: {marginHorizontal: space.l, marginBottom: space.s},
  wideBanner: {marginBottom: space.m},
  header: {paddingHorizontal: space.l, paddingBottom: space.m},
  wideHeader: {paddingTop: space.m},
  hero: {
    paddingHorizontal: space.l,
    paddingBottom: space.m + radius.page,
    backgroundColor: colors.bar,
  },
  wideHero: {paddingTop: space.l},
  heroCard: {
    paddingBottom: space.m,
    marginBottom: space.l,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  overHero: {marginTop: -radius.page},
  page: {borderTopLeftRadius: radius.page, borderTopRightRadius: radius.page},
  padded: {padding: space.l, gap: space.m},
  cards: {gap: space.l},
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
