/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { width: 595, height: 842, margin: 36 };
const LETTER: Paper = { width: 612, height: 792, margin: 36 };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function selectPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

/** In CSS pixels, like every length in this directory. */
export interface PageBox {
  width: number;
  height: number;
}

const PIXELS_PER_POINT = 96 / 72;
/** Prevents a printer's rounding from moving the footer to an extra page. */
const PAGE_HEIGHT_TOLERANCE = 12;

export const HEADER_HEIGHT = 68;
export const FOOTER_HEIGHT = 34;

export function getPageBox({ width, height, margin }: Paper): PageBox {
  return {
    width: Math.floor((width - 2 * margin) * PIXELS_PER_POINT),
    height: Math.floor((height - 2 * margin) * PIXELS_PER_POINT) - PAGE_HEIGHT_TOLERANCE,
  };
}

/** Returns the area between a page's header and footer. */
export function getContentBox(paper: Paper): PageBox {
  const { width, height } = getPageBox(paper);
  return { width, height: height - HEADER_HEIGHT - FOOTER_HEIGHT };
}
