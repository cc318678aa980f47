import PDFDocument from 'pdfkit';

const MARGIN = 48;
const FOOT_HEIGHT = 24;
const INK = {
  text: '#1A1A1A',
  muted: '#5C6370',
  brand: '#2A5AC4',
  rule: '#D5DAE4',
};
export const STYLES = {
  title: {font: 'Helvetica-Bold', size: 20, color: INK.brand, height: 28},
  section: {font: 'Helvetica-Bold', size: 12, color: INK.text, height: 20},
  strong: {font: 'Helvetica-Bold', size: 9, color: INK.text, height: 14},
  body: {font: 'Helvetica', size: 9, color: INK.text, height: 14},
  small: {font: 'Helvetica', size: 8, color: INK.muted, height: 11},
};

// A text starts at its column's `left`, and a figure ends at its `right`.
const COLUMNS = [
  {left: 0},
  {left: 62},
  {right: 345},
  {right: 422},
  {right: 499},
];
const WIDTH = COLUMNS.at(-1).right;

/** A4 pages that are written line by line. Each is let go as the next begins. */
export function createPages(stream, title) {
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    info: {Title: title},
    lang: 'en-GB',
    fontLayoutCache: false,
  });
  doc.pipe(stream);
  let y = MARGIN;
  let pageNumber = 1;
  let onNewPage;

  const use = ({font, size, color}) => doc.font(font, size).fillColor(color);

  function write(cells, style, top) {
    use(style);
    cells.forEach((cell, nth) => {
      if (!cell) return;
      const {left, right} = COLUMNS[nth];
      const x = left ?? right - doc.widthOfString(cell);
      doc.text(cell, MARGIN + x, top, {lineBreak: false});
    });
  }

  const writeFoot = () =>
    write(
      [title, '', '', '', `Page ${pageNumber}`],
      STYLES.small,
      doc.page.height - MARGIN,
    );

  function makeRoom(height) {
    if (y + height <= doc.page.height - MARGIN - FOOT_HEIGHT) return;
    writeFoot();
    doc.addPage();
    pageNumber += 1;
    y = MARGIN;
    onNewPage?.();
  }

  return {
    makeRoom,
    skip: height => void (y += height),
    startEachWith: action => void (onNewPage = action),
    line(cells, style = STYLES.body) {
      makeRoom(style.height);
      write(cells, style, y);
      y += style.height;
    },
    paragraph(text) {
      use(STYLES.small).text(text, MARGIN, y, {width: WIDTH});
      y = doc.y + 3;
    },
    rule() {
      doc.moveTo(MARGIN, y).lineTo(MARGIN + WIDTH, y);
      doc.lineWidth(0.5).stroke(INK.rule);
      y += 6;
    },
    end() {
      writeFoot();
      doc.end();
    },
  };
}
