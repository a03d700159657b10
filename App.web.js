// Imported first, so that the download overlaps the evaluation of every other module.
import './src/navigation/signedInScript.web';

// With its extension, the path names the phones' file instead of this one.
export { default } from './App.js';
