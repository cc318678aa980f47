import {parseAmount} from '@exchange/core/parseAmount';
import {useController} from 'react-hook-form';
import {space} from '../styles';
import {Button} from './Button';
import {Field} from './Field';
import {Text} from './Text';

/** A Field in a form. `problem` gives a message for bad text, as core's rules do. */
export function FormField({control, name, problem, rules, inputRef, ...props}) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({
    control,
    name,
    rules: {
      validate: (text, form) => problem?.(text ?? '', form) ?? true,
      ...rules,
    },
  });
  return (
    <Field
      ref={input => {
        ref(input);
        inputRef?.(input);
      }}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

/** Holds the text as typed. `problem` sees it parsed into a decimal string. */
export function AmountField({
  asset,
  problem,
  onMax,
  parse = parseAmount,
  ...props
}) {
  function amountProblem(text) {
    const {value, error} = parse(text, asset);
    return error ?? problem?.(value);
  }
  const right = (
    <>
      <Text weight="semibold" color="muted" style={{paddingRight: space.s}}>
        {asset}
      </Text>
      {onMax && <Button kind="text" label="Max" onPress={onMax} />}
    </>
  );
  return (
    <FormField
      inputMode="decimal"
      autoComplete="off"
      problem={amountProblem}
      right={right}
      {...props}
    />
  );
}
