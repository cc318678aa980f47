const FRAME = {flex: 1, width: '100%', border: 0};

/** One of the exchange's own pages. A provider's page refuses to be framed, and needs a redirect. */
export default function WebPage({url, title}) {
  return <iframe src={url} title={title} style={FRAME} />;
}
