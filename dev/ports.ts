/** The ports of `npm run dev`. Metro uses its default, 8081. */
export const PREVIEW_PORT = 5173
export const PACK_SERVER_PORT = 5174
