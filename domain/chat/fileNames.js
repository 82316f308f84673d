/** The extension of a file name, with its dot. It is short and ASCII, or else empty. */
export const getFileExtension = name => name.match(/\.[a-z\d]{1,10}$/i)?.[0] ?? '';
