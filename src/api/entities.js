/** Returns the requests of a resource that follows the create, update and delete convention. */
export function createEntityEndpoints(path) {
  return {
    create: async (http, body) => (await http.post(path, body)).data,
    update: async (http, id, body) => (await http.patch(`${path}/${id}`, body)).data,
    remove: async (http, id) => {
      await http.delete(`${path}/${id}`);
    },
  };
}
