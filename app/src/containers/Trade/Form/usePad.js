import {decimalsOf} from '@exchange/core/assets';
import {numberStyle} from '@exchange/core/numberStyle';
import {parseAmount} from '@exchange/core/parseAmount';
import {useEffect, useRef, useState} from 'react';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {unitSymbol} from '../estimate';
import {DELETE_KEY, afterEdit, afterKey} from './amountText';

/** A draft's amount, as a field for `usePad`. */
export const amountField = form => ({
  text: form.text,
  decimals: decimalsOf(unitSymbol(form)),
  parse: text => parseAmount(text, unitSymbol(form)),
  onChange: text => form.change({text, pinned: null}),
});

function ungrouped(text) {
  const {group, point} = numberStyle();
  return text.includes(point) ? text.replaceAll(group, '') : text;
}

/**
 * Lets the pad and a keyboard type into `fields`, each `{text, decimals, parse,
 * spell?, onChange, onLeave?}`, starting with the one named `first`. The first key in a
 * field that the user has moved to replaces what it held.
 */
export function usePad(fields, {first = null, docked}) {
  const inputs = useRef({});
  const isUntouched = useRef(false);
  const [chosen, setChosen] = useState(first);
  const editing = chosen in fields ? chosen : null;
  const focus = useStableCallback(() => inputs.current[editing]?.focus());
  useEffect(() => {
    focus();
  }, [focus]);

  function moveTo(name) {
    if (name === editing) return;
    fields[editing]?.onLeave?.();
    isUntouched.current = true;
    setChosen(name);
  }

  function type(name, text) {
    isUntouched.current = false;
    fields[name].onChange(text);
  }

  const onKey = useStableCallback(key => {
    const {text, decimals} = fields[editing];
    const isReplaced = isUntouched.current && key !== DELETE_KEY;
    type(editing, afterKey(isReplaced ? '' : ungrouped(text), key, decimals));
    focus();
  });
  const onClear = useStableCallback(() => type(editing, ''));

  return {
    editing,
    focus,
    /** The props of the NumberPad, while it is up. */
    keys: editing && !docked ? {onKey, onClear} : undefined,
    close() {
      inputs.current[editing]?.blur();
      moveTo(null);
    },
    /** The props of a FigureInput. */
    field: name => ({
      text: fields[name].text,
      hasPad: !docked,
      selectTextOnFocus: editing !== name,
      ref: input => {
        inputs.current[name] = input;
      },
      onFocus: () => moveTo(name),
      onChangeText: edited =>
        type(name, afterEdit(fields[name].text, edited, fields[name])),
    }),
  };
}
