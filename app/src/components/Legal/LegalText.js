import {StyleSheet} from 'react-native';
import {ErrorState, Loading, Notice, Row, Stack, Text} from '..';
import {useLegalDocumentQuery} from '../../store/legal';
import {space} from '../../styles';

const BLOCKS = {
  heading: ({text}) => (
    <Text variant="section" heading style={styles.heading}>
      {text}
    </Text>
  ),
  paragraph: ({text}) => <Text selectable>{text}</Text>,
  item: ({text}) => (
    <Row align="flex-start">
      <Text aria-hidden>•</Text>
      <Text selectable style={styles.item}>
        {text}
      </Text>
    </Row>
  ),
};

export const SampleNotice = () => (
  <Notice icon="flask-outline" title="This is a sample">
    A real exchange shows its own here.
  </Notice>
);

/** One of the operator's documents, in force or of a `version`. It is only ever drawn as text. */
export function LegalText({name, version}) {
  const {currentData, error, isFetching, refetch} = useLegalDocumentQuery(
    {name, version},
    {refetchOnMountOrArgChange: true},
  );
  if (!currentData)
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Loading />
    );
  return (
    <Stack gap={space.s}>
      {currentData.isSample && <SampleNotice />}
      {currentData.blocks.map(({kind, text}, place) => {
        const Block = BLOCKS[kind] ?? BLOCKS.paragraph;
        return <Block key={place} text={text} />;
      })}
      {currentData.version && (
        <Text variant="small" color="muted" style={styles.heading}>
          {`Version ${currentData.version}`}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: space.s},
  item: {flex: 1},
});
