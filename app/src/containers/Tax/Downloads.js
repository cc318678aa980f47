import {taxYearName} from '@exchange/core/tax/methods';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Notice, Row, Text} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {size, space} from '../../styles';
import {download} from '../../utils/api';
import {saveFile} from '../../utils/device/files';

const ofTheYear =
  extension =>
  ({method, year, timeZone}) => ({
    url: `/tax-report.${extension}`,
    params: {method, year, timeZone},
    name: `tax-report-${taxYearName(method, year).replace('/', '-')}.${extension}`,
  });

/** A tool needs the earlier years too, to know what the coins cost. */
const ofAllTime =
  format =>
  ({currency}) => ({
    url: '/export.csv',
    params: {format, currency},
    name: `${format}-all-time.csv`,
  });

const FILES = {
  PDF: ofTheYear('pdf'),
  CSV: ofTheYear('csv'),
  Koinly: ofAllTime('koinly'),
  BittyTax: ofAllTime('bittytax'),
};

/** Without a `report` there is nothing to download. */
export function Downloads({report}) {
  const isOffline = useSelector(selectIsOffline);
  const [{busyWith, notice}, setProgress] = useState({});

  async function save(label) {
    const {url, params, name} = FILES[label](report);
    setProgress({busyWith: label});
    try {
      const isSaved = await saveFile({name, ...(await download(url, params))});
      setProgress({
        notice: isSaved && {tone: 'success', title: `Exported ${name}`},
      });
    } catch ({message}) {
      setProgress({notice: {tone: 'error', children: message}});
    }
  }

  const buttonFor = label => (
    <Button
      key={label}
      label={label}
      aria-label={`Download ${label}`}
      icon="download"
      kind={label === 'PDF' ? 'primary' : 'tinted'}
      loading={busyWith === label}
      paused={Boolean(busyWith) && busyWith !== label}
      disabled={!report || isOffline}
      onPress={() => save(label)}
      style={styles.button}
    />
  );

  return (
    <>
      {notice && <Notice {...notice} />}
      <Row justify="space-between" wrap style={styles.heading}>
        <Text weight="bold" heading modest>
          Download
        </Text>
        <Text variant="small" color="muted" modest>
          A record of your trades, not tax advice
        </Text>
      </Row>
      <Row wrap gap={6}>
        <Row gap={6} style={styles.pair}>
          {['PDF', 'CSV'].map(buttonFor)}
        </Row>
        <Row gap={6} style={styles.pair}>
          {['Koinly', 'BittyTax'].map(buttonFor)}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {rowGap: 0},
  // Four across, or else two by two.
  pair: {flexGrow: 1, maxWidth: '100%'},
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    paddingHorizontal: space.s,
  },
});
