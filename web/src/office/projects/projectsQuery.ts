import { queryOptions } from '@tanstack/react-query';
import { api } from '../../data/api';

export const projectsQuery = queryOptions({ queryKey: ['projects'], queryFn: api.listProjects });
