import type * as phone from './csvExport';

export const exportCsv: typeof phone.exportCsv = async (text, title) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: `${title}.csv` }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};

/** A download is the user's own file, and the app keeps no copy. */
export const discardExport: typeof phone.discardExport = () => {};
