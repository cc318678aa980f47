import {makeStyles, radius, size, space} from '../../styles';

/** A sheet stops below the header, so the Sandbox badge stays in view. */
export const TOP_GAP = size.header;

export const useSheetStyles = makeStyles(({colors}) => ({
  surface: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: {flex: 1},
  body: {
    flexGrow: 1,
    gap: space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.s,
  },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: space.l,
  },
}));
