/** The arguments of `poetry` that precede a Flask command. */
export const FLASK_ARGUMENTS = ['-C', 'server', 'run', 'flask', '--app', 'lulltide_server'];
