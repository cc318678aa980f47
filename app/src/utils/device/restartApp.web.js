/** Code that failed to arrive is asked for again only by a new page. */
export const restartApp = () => window.location.reload();
