import {
  ENDPOINTS,
  type ApiRequest,
  type ApiResponse,
  type EndpointName,
} from '@tableside/core/backendApi';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Adds the route that `ENDPOINTS` declares for `name`. `handle` receives a validated body. */
export function registerEndpoint<Name extends EndpointName>(
  server: FastifyInstance,
  name: Name,
  handle: (body: ApiRequest<Name>, request: FastifyRequest) => Promise<ApiResponse<Name>>,
  routeOptions: { bodyLimit?: number } = {},
): void {
  const endpoint = ENDPOINTS[name];
  server.route({
    ...routeOptions,
    method: endpoint.method,
    url: endpoint.path,
    async handler(request, reply) {
      const { data, error } = endpoint.request.safeParse(request.body);
      if (!error) return handle(data as ApiRequest<Name>, request);

      const issues = error.issues.map(({ path, message }) => ({ path, message }));
      return reply.status(400).send({ error: 'invalidRequest', issues });
    },
  });
}
