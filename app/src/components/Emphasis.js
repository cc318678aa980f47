import {Text} from './Text';

/** Text in which whatever stands between asterisks is bold. */
export function Emphasis({text, ...look}) {
  return (
    <Text {...look}>
      {text.split('*').map((part, at) =>
        at % 2 === 0 ? (
          part
        ) : (
          <Text key={at} {...look} weight="bold">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
