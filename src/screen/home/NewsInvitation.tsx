const NewsInvitation = () => null;

export default NewsInvitation;
