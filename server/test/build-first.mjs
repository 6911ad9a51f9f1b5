import { ensureBuilt, SERVER } from '../../scripts/lib/parts.mjs';

/** Some tests run the `racetrack` command as it is shipped. */
export const setup = () => ensureBuilt(SERVER);
