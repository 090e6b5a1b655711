export const getHost = (url) => url.replace(/^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]*).*$/i, '$1');
