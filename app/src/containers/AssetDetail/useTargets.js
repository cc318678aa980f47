import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDraftTargets, targetMoved} from '../../store/trade';

/**
 * The lines that can be dragged: those of the order that the sheet is drafting,
 * or else the chart's `own`, which can become an order or an alert.
 */
export function useTargets(pair) {
  const dispatch = useDispatch();
  const [price, setPrice] = useState(null);
  const drafted = useSelector(state => selectDraftTargets(state, pair));
  if (drafted.length > 0) {
    return {
      targets: drafted.map(({name, price: target}) => ({
        id: name,
        kind: 'target',
        price: target,
        label: 'New order: drag to move',
        onMove: moved => dispatch(targetMoved({name, price: moved})),
      })),
    };
  }
  const line = {id: 'own', kind: 'target', label: 'Drag to move', price};
  return {
    targets: price ? [{...line, onMove: setPrice}] : [],
    own: {price, setPrice},
  };
}
