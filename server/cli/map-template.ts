import { runCommand } from './templates/command';
import { flatMapping } from './templates/flat-mapping';
import { readForm } from './templates/read-form';

runCommand('map-template', ['FORM.xlsx'], (formPath) => {
  const { mapping, dump } = readForm(formPath);
  console.log(JSON.stringify(flatMapping(mapping, dump)));
});
