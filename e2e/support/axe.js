const { AxeBuilder } = require('@axe-core/playwright');

const SERIOUS_IMPACTS = ['serious', 'critical'];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

module.exports = { listSeriousViolations };
