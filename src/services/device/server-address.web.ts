/** The server that serves the web app also serves its API. */
export const SERVER_ADDRESS: string = location.origin;
