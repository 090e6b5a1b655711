import { loadAiClients } from '../src/features/ai/aiConfig.js';
import { startCannedSearch } from './cannedSearch.js';
import { startScriptedModel } from './scriptedModel/index.js';

/** Returns the production clients, pointed at local stand-ins unless `environment` sets others. */
export async function startAiStandIns({ clock, environment = {} }) {
  const model = await startScriptedModel();
  const search = await startCannedSearch(clock);
  const defaults = { AI_BASE_URL: model.baseUrl, AI_MODEL: 'scripted', SEARCH_URL: search.baseUrl };
  return {
    clients: loadAiClients({ ...defaults, ...environment }),
    close: () => Promise.all([model.close(), search.close()]),
  };
}
