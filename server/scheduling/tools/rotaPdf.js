import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import chunk from 'lodash/chunk.js';
import moment from 'moment-timezone';
import PdfDocument from 'pdfkit';

import { listDates } from '../../../domain/index.js';
import { listWallRows } from './wallRows.js';

// The standard PDF fonts lack letters such as Ł.
const FONT_PATH = fileURLToPath(
  new URL('../../../assets/fonts/RobotoSlab-SemiBold.ttf', import.meta.url)
);
const LETTER_PAPER_ZONES = ['US', 'CA', 'MX'].flatMap(country =>
  moment.tz.zonesForCountry(country)
);

// Lengths are in points.
const MARGIN = 28;
const TABLE_TOP = 72;
const HEADING_HEIGHT = 22;
const FOOTER_HEIGHT = 14;
const NAME_WIDTH = 150;
const BLOCK_HEIGHT = 28;
const PADDING = 2;
const MIN_FONT_SIZE = 6.5;

const COLORS = {
  text: '#22272E',
  softText: '#566170',
  band: '#E8EFF8',
  line: '#B8C3D3',
  accent: '#B5431A',
};
const TONES = {
  early: { fill: '#DDEEFB', color: COLORS.text },
  late: { fill: '#E2F3E4', color: COLORS.text },
  night: { fill: '#2E3A63', color: '#FFFFFF' },
  open: { fill: '#FCEDE6', color: COLORS.accent },
  off: { fill: '#FFFFFF', color: COLORS.softText },
};

const getTableWidth = pdf => pdf.page.width - 2 * MARGIN;

const getFooterTop = pdf => pdf.page.height - MARGIN - FOOTER_HEIGHT;

const getDayBox = (pdf, dayIndex) => {
  const width = (getTableWidth(pdf) - NAME_WIDTH) / 7;
  return { x: MARGIN + NAME_WIDTH + dayIndex * width + PADDING, width: width - 2 * PADDING };
};

const getRowHeight = ({ cells }) =>
  BLOCK_HEIGHT * Math.max(1, ...cells.map(blocks => blocks.length));

/** Draws one line. Text that is too wide shrinks, and then ends in an ellipsis. */
const drawText = (pdf, text, { x, y, width, size, color = COLORS.text, align = 'left' }) => {
  const fittedSize = (size * (width - PADDING)) / pdf.fontSize(size).widthOfString(text);
  pdf.fontSize(Math.max(MIN_FONT_SIZE, Math.min(size, fittedSize))).fillColor(color);
  pdf.text(text, x, y, { width, align, height: size, ellipsis: true });
};

const drawLabel = (pdf, { title, detail }, { y, ...box }) => {
  drawText(pdf, title, { ...box, y: y + (detail ? 2.5 : 7), size: 10 });
  drawText(pdf, detail, { color: COLORS.softText, ...box, y: y + 14.5, size: 7.5 });
};

const drawRow = (pdf, row, top) => {
  drawLabel(pdf, row, { x: MARGIN + PADDING, y: top, width: NAME_WIDTH - 2 * PADDING });
  for (const [dayIndex, blocks] of row.cells.entries()) {
    const { x, width } = getDayBox(pdf, dayIndex);
    for (const [blockIndex, block] of blocks.entries()) {
      const { fill, color } = TONES[block.tone];
      const y = top + blockIndex * BLOCK_HEIGHT;
      pdf.roundedRect(x, y + PADDING, width, BLOCK_HEIGHT - 2 * PADDING, 3).fill(fill);
      drawLabel(pdf, block, { x, y, width, color, align: 'center' });
    }
  }
  pdf.rect(MARGIN, top + getRowHeight(row), getTableWidth(pdf), 0.4).fill(COLORS.line);
};

const addWeekPage = (pdf, { facility, department, texts }, dates) => {
  const createFormat = options =>
    new Intl.DateTimeFormat(texts.locale, { ...options, timeZone: 'UTC' });
  const period = createFormat({ dateStyle: 'long' }).formatRange(
    new Date(dates[0]),
    new Date(dates.at(-1))
  );
  const dayFormat = createFormat({ weekday: 'short', day: 'numeric', month: 'short' });

  pdf.addPage();
  const width = getTableWidth(pdf) / 2;
  drawText(pdf, facility.name ?? '', {
    x: MARGIN,
    y: MARGIN,
    width,
    size: 10,
    color: COLORS.accent,
  });
  drawText(pdf, department.name, { x: MARGIN, y: MARGIN + 12, width, size: 20 });
  drawText(pdf, period, { x: MARGIN + width, y: MARGIN + 17, width, size: 15, align: 'right' });
  pdf.rect(MARGIN, TABLE_TOP, getTableWidth(pdf), HEADING_HEIGHT).fill(COLORS.band);
  for (const [dayIndex, date] of dates.entries()) {
    const box = { ...getDayBox(pdf, dayIndex), y: TABLE_TOP + 4, size: 10, align: 'center' };
    drawText(pdf, dayFormat.format(new Date(date)), box);
  }
  return TABLE_TOP + HEADING_HEIGHT;
};

const drawFooters = (pdf, { facility, now, texts }) => {
  const timeOptions = { dateStyle: 'medium', timeStyle: 'short', timeZone: facility.timezone };
  const footer = texts.formatFooter(new Date(now).toLocaleString(texts.locale, timeOptions));
  const { count } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < count; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    const box = {
      x: MARGIN,
      y: getFooterTop(pdf) + 6,
      width: getTableWidth(pdf),
      size: 8,
      color: COLORS.softText,
    };
    drawText(pdf, footer, box);
    drawText(pdf, texts.formatPageNumber(pageIndex + 1, count), { ...box, align: 'right' });
  }
};

/** Resolves to the bytes of a landscape PDF in which every seven days start a new page. */
export const renderRotaPdf = rota => {
  const pdf = new PdfDocument({
    size: LETTER_PAPER_ZONES.includes(rota.facility.timezone) ? 'LETTER' : 'A4',
    layout: 'landscape',
    margin: 0,
    font: FONT_PATH,
    lang: rota.texts.locale,
    info: { Title: rota.department.name, CreationDate: new Date(rota.now) },
    autoFirstPage: false,
    bufferPages: true,
  });
  for (const dates of chunk(listDates(rota.from, rota.to), 7)) {
    let top = addWeekPage(pdf, rota, dates);
    for (const row of listWallRows(rota, dates)) {
      if (top + getRowHeight(row) > getFooterTop(pdf)) top = addWeekPage(pdf, rota, dates);
      drawRow(pdf, row, top);
      top += getRowHeight(row);
    }
  }
  drawFooters(pdf, rota);
  pdf.end();
  return buffer(pdf);
};
