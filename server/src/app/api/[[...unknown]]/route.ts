// Answers any other address under /api in the API's own error format.
import { ApiError } from '@/lib/errors'
import { publicRoute } from '@/lib/http/route'

const notFound = publicRoute(() => {
  throw new ApiError('not_found', 'The API has no such route.')
})

export { notFound as DELETE, notFound as GET, notFound as PATCH, notFound as POST, notFound as PUT }
