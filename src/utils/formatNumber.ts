/** The app's text is English, and it shows numbers the way it reads them. */
export const LOCALE = 'en-US';

const grouped = new Intl.NumberFormat(LOCALE);

export const formatNumber = (value: number) => grouped.format(value);
