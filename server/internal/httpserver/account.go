package httpserver

import (
	"context"

	"moyna/server/internal/account"
	"moyna/server/internal/api"
)

func (h handlers) CreateGuest(ctx context.Context, _ api.CreateGuestRequestObject) (api.CreateGuestResponseObject, error) {
	credential, err := h.Accounts.CreateGuest(ctx)
	return api.CreateGuest200JSONResponse{SessionResultJSONResponse: convertCredential(credential)}, err
}

func (h handlers) RequestCode(
	ctx context.Context, request api.RequestCodeRequestObject,
) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, h.Accounts.RequestCode(ctx, request.Body.Email, getClientNetwork(ctx))
}

func (h handlers) VerifyCode(
	ctx context.Context, request api.VerifyCodeRequestObject,
) (api.VerifyCodeResponseObject, error) {
	attempt := account.CodeAttempt{Email: request.Body.Email, Code: request.Body.Code, Network: getClientNetwork(ctx)}
	credential, err := h.Accounts.SignIn(ctx, attempt, getCaller(ctx))
	return api.VerifyCode200JSONResponse{SessionResultJSONResponse: convertCredential(credential)}, err
}

func (h handlers) RefreshSession(
	ctx context.Context, _ api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	credential, err := h.Accounts.RefreshSession(ctx, *getCaller(ctx))
	return api.RefreshSession200JSONResponse{SessionResultJSONResponse: convertCredential(credential)}, err
}

func (h handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.RevokeSession(ctx, getCaller(ctx).SessionID)
}

func (handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	user := getCaller(ctx).User
	return api.GetAccount200JSONResponse{UserResultJSONResponse: api.UserResultJSONResponse(convertUser(user))}, nil
}

func (h handlers) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	user, err := h.Accounts.SetDisplayName(ctx, getCaller(ctx).User, request.Body.DisplayName)
	return api.UpdateAccount200JSONResponse{UserResultJSONResponse: api.UserResultJSONResponse(convertUser(user))}, err
}

func (h handlers) DeleteAccount(
	ctx context.Context, _ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getCaller(ctx).User)
}

func (h handlers) ResetDisplayName(
	ctx context.Context, request api.ResetDisplayNameRequestObject,
) (api.ResetDisplayNameResponseObject, error) {
	return api.ResetDisplayName204Response{}, h.Accounts.ResetDisplayName(ctx, request.Body.ID, request.Body.DisplayName)
}

func convertUser(user account.User) api.User {
	return api.User{
		ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, IsGuest: user.IsGuest(), CreatedAt: user.CreatedAt,
	}
}

func convertCredential(credential account.Credential) api.SessionResultJSONResponse {
	return api.SessionResultJSONResponse{Token: credential.Token, User: convertUser(credential.User)}
}
