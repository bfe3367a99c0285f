// `scope` is a page or a part of one.

export const field = (scope, label) => scope.getByLabel(label, { exact: true });
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const title = (scope) => scope.getByRole('heading', { level: 1 });
