import type { Feature } from '../../core/shell';

export const projects: Feature = {
  screens: {
    projects: () => import('./list/projects-screen'),
    newProject: () => import('./form/new-project-screen'),
    editProject: () => import('./form/edit-project-screen'),
    home: () => import('./home/home-screen'),
    more: () => import('./more-screen'),
  },
};
