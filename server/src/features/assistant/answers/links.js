/** The action for a card that opens a screen. `link` is a ChatLink of the OpenAPI file. */
export const buildLinkAction = (link) => ({ type: 'link', link });

export const buildTournamentLink = ({ id, name }) =>
  buildLinkAction({ target: 'tournament', title: name, tournamentId: id });
