/** For `route.fulfill`. The preview and the server have different origins. */
export const SERVER_ERROR = { status: 503, headers: { 'Access-Control-Allow-Origin': '*' } };
