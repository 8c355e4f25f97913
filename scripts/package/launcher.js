#!/usr/bin/env node
// The installed `nudge` command. Any Node must be able to parse this file, so that an old one can be told so.
const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 24 || (major === 24 && minor < 3)) {
  console.error(
    `Urgent Nudge needs Node 24.3 or newer, and this is Node ${process.versions.node}. Get it from https://nodejs.org.`,
  );
  process.exitCode = 1;
} else {
  import('./main.js');
}
