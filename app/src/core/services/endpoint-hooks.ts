import type { Endpoint } from '@set-defteri/domain/api';
import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Api, ApiError, Input, InputArguments, Reply } from '../api';
import { useServices } from './services';

type QueryOptions<Declared> = Omit<UseQueryOptions<Reply<Declared>, ApiError>, 'queryKey' | 'queryFn'>;

/** The hooks' own signatures have checked `input` against the endpoint. */
const call = <Declared extends Endpoint>(api: Api, endpoint: Declared, input: unknown) =>
  api.call(endpoint, ...([input] as InputArguments<Declared, { timeoutMs?: number }>));

/** Reads from an endpoint that is outside sync, and so needs a connection. */
export function useEndpoint<Declared extends Endpoint>(
  endpoint: Declared,
  ...[input, options]: InputArguments<Declared, QueryOptions<Declared>>
) {
  const { api } = useServices();
  return useQuery<Reply<Declared>, ApiError>({
    ...options,
    queryKey: [endpoint.path, input],
    queryFn: () => call(api, endpoint, input),
  });
}

/** Calls an endpoint that changes something. Then it syncs, and reads the endpoints of `refreshes` again. */
export function useEndpointMutation<Declared extends Endpoint>(endpoint: Declared, refreshes: Endpoint[] = []) {
  const { api, refresh, state, workspace } = useServices();
  return useMutation<Reply<Declared>, ApiError, unknown extends Input<Declared> ? void : Input<Declared>>({
    mutationFn: (input) => call(api, endpoint, input),
    onSuccess() {
      if (state.getState().user) void workspace().syncNow();
      return Promise.all(refreshes.map(refresh));
    },
  });
}
