import {BOOK_CENTER_LINE_INDEX, BOOK_LINES, MENU_DISHES} from './sampleText';

/** Scenes draw in units where the guide has this width and its center is the origin. */
export const SCENE_GUIDE_WIDTH = 350;

const COLUMN_WIDTH = 310;
const INK_COLOR = '#26211A';

type Context = CanvasRenderingContext2D;

export const fillBackground = (
  context: Context,
  fillStyle: string | CanvasGradient,
) => {
  context.fillStyle = fillStyle;
  context.fillRect(-2000, -2000, 4000, 4000);
};

const setTextStyle = (
  context: Context,
  font: string,
  textAlign: CanvasTextAlign,
  color = INK_COLOR,
) => {
  context.font = font;
  context.textAlign = textAlign;
  context.textBaseline = 'middle';
  context.fillStyle = color;
};

const drawPaper = (context: Context) => {
  const gradient = context.createRadialGradient(0, 0, 60, 0, 0, 560);
  gradient.addColorStop(0, '#F1E7D1');
  gradient.addColorStop(1, '#D3C4A3');
  fillBackground(context, gradient);
};

const drawJustifiedLine = (context: Context, line: string, y: number) => {
  const spaceCount = line.split(' ').length - 1;
  const extraWidth = COLUMN_WIDTH - context.measureText(line).width;
  let x = -COLUMN_WIDTH / 2;
  for (const word of line.split(' ')) {
    context.fillText(word, x, y);
    x += context.measureText(`${word} `).width + extraWidth / spaceCount;
  }
};

const drawBook = (context: Context) => {
  const lineHeight = 35;
  drawPaper(context);
  context.rotate(-0.014);
  setTextStyle(context, '19px Literata-Regular', 'left');
  BOOK_LINES.forEach((line, index) =>
    drawJustifiedLine(
      context,
      line,
      (index - BOOK_CENTER_LINE_INDEX) * lineHeight,
    ),
  );
};

const drawMenu = (context: Context) => {
  fillBackground(context, '#F7F3EA');
  setTextStyle(context, '30px Literata-SemiBold', 'center', '#7A2A22');
  context.fillText('Supper', 0, -184);
  MENU_DISHES.forEach(([name, description, price], index) => {
    const y = index * 60 - 131;
    setTextStyle(context, '19px Literata-SemiBold', 'left');
    context.fillText(name, -COLUMN_WIDTH / 2, y);
    setTextStyle(context, '16px Literata-Italic', 'left');
    context.fillText(description, -COLUMN_WIDTH / 2, y + 23);
    setTextStyle(context, '17px Inter-Regular', 'right');
    context.fillText(price, COLUMN_WIDTH / 2, y);
  });
};

const drawSign = (context: Context) => {
  fillBackground(context, '#8FA59B');
  context.fillStyle = '#4B524F';
  context.fillRect(-10, 0, 20, 2000);
  context.fillStyle = '#F6CE3F';
  context.lineWidth = 5;
  context.roundRect(-184, -104, 368, 208, 18);
  context.fill();
  context.stroke();
  setTextStyle(context, '44px Inter-SemiBold', 'center');
  context.fillText('CAUTION', 0, -40);
  setTextStyle(context, '25px Inter-Medium', 'center');
  context.fillText('Bathing is prohibited', 0, 14);
  context.fillText('Treacherous currents', 0, 50);
};

export const drawSingleLine = (context: Context, text: string) => {
  drawPaper(context);
  setTextStyle(context, '28px Literata-Regular', 'center');
  context.fillText(text, 0, 0);
};

export const SAMPLE_SCENES = {
  book: drawBook,
  menu: drawMenu,
  sign: drawSign,
  fox: (context: Context) => drawSingleLine(context, 'The quick brown fox'),
  blank: drawPaper,
};
