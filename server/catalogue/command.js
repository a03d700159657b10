export function registerImportCommand() {}
