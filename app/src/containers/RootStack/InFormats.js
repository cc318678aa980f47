import {Fragment} from 'react';
import {useSelector} from 'react-redux';
import {selectFormatsKey} from '../../store/preferences';

/** Draws its children afresh when the style of numbers or dates changes, which formatters do not announce. */
export const InFormats = ({children}) => (
  <Fragment key={useSelector(selectFormatsKey)}>{children}</Fragment>
);
