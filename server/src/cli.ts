#!/usr/bin/env node
import { runCommandLine } from './cli/command-line';

await runCommandLine(process.argv.slice(2), new URL('../web', import.meta.url));
