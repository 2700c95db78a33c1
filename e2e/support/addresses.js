const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 1;

module.exports = {
  API_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://localhost:${PREVIEW_PORT}`,
};
